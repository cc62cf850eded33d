html,
body,
#root {
  height: 100%;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A multiline TextInput grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

.browser-map {
  position: relative;
  flex: 1;
  isolation: isolate;
  background: #f3f1ec;
}
.browser-map > div {
  position: absolute;
  inset: 0;
}
.browser-map .maplibregl-marker > * {
  display: flex;
}

.desk {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 32px;
  padding: 16px;
  background: #ececf0;
  font: 13px/1.5 Montserrat-Regular;
}
.desk > * {
  height: 100%;
  max-height: 860px;
}
.desk iframe {
  flex: none;
  width: 406px;
  border: 8px solid #1c1c1e;
  border-radius: 32px;
  background: #fff;
}
.desk aside {
  width: 380px;
  overflow-y: auto;
}
.desk section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 12px;
  background: #fff;
}
.desk h2,
.desk strong {
  width: 100%;
  font-family: Montserrat-SemiBold;
  font-weight: normal;
}
.desk label,
.desk article {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
}
.desk article {
  padding-top: 8px;
  border-top: 1px solid #e5e5e5;
}
.desk article p {
  flex: 1;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.desk button,
.desk select,
.desk input[type="text"] {
  padding: 6px 10px;
  border: 1px solid #d0d0d6;
  border-radius: 8px;
  background: #fff;
}
.desk input[type="text"] {
  flex: 1;
}
.desk button:hover {
  border-color: #c00;
}
