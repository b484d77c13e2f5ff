<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/launch_background</item>
    <item name="android:statusBarColor">@color/launch_background</item>
    <item name="android:windowLightStatusBar">@bool/has_light_background</item>
    <!-- Tints the time picker dialog, the text cursor and the selection handles. -->
    <item name="colorAccent">@color/logo_start</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <!-- Android 12 and newer draw the launcher icon on this colour instead. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
  </style>
</resources>
