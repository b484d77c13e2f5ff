<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/launch_background" />
  <item android:width="96dp" android:height="96dp" android:gravity="center">
    <shape>
      <corners android:radius="29dp" />
      <gradient android:angle="315" android:startColor="@color/logo_start" android:endColor="@color/logo_end" />
    </shape>
  </item>
  <item android:width="144dp" android:height="144dp" android:gravity="center" android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
