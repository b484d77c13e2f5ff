<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:layout_marginTop="8dp"
  android:lineSpacingMultiplier="1.2"
  android:textAppearance="@style/TextAppearance.AppCompat.Subhead" />
