<!-- The logo's figures, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:scaleX="0.66" android:scaleY="0.66" android:translateX="21" android:translateY="20.5">
    <path
      android:pathData="M24,77V59a13,13 0,0 1,26 0v18M50,59a13,13 0,0 1,26 0v18"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="10" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M28.5,28a8.5,8.5 0,1 0,17 0a8.5,8.5 0,1 0,-17 0zM54.5,28a8.5,8.5 0,1 0,17 0a8.5,8.5 0,1 0,-17 0z" />
  </group>
</vector>
