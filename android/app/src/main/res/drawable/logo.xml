<!-- src/assets/images/mark.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="#CC0000"
    android:pathData="M24,0h52a24,24 0,0 1,24 24v52a24,24 0,0 1,-24 24h-52a24,24 0,0 1,-24 -24v-52a24,24 0,0 1,24 -24z" />
  <path
    android:pathData="M24,77V59a13,13 0,0 1,26 0v18M50,59a13,13 0,0 1,26 0v18"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="10" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M28.5,28a8.5,8.5 0,1 0,17 0a8.5,8.5 0,1 0,-17 0zM54.5,28a8.5,8.5 0,1 0,17 0a8.5,8.5 0,1 0,-17 0z" />
</vector>
