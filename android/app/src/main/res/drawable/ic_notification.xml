<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="44"
  android:viewportHeight="44">
  <group android:translateX="-14" android:translateY="-14">
    <path
      android:pathData="M20.5,37.5 L31,48 L51.5,25.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="7.5" />
  </group>
</vector>
