<resources>
  <string name="app_name" translatable="false">Meydan</string>
</resources>
