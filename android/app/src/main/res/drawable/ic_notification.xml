<!-- The logo's figures. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:scaleX="0.32" android:scaleY="0.32" android:translateX="-4" android:translateY="-4.2">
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
