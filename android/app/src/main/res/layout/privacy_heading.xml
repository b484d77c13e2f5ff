<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:layout_marginTop="24dp"
  android:accessibilityHeading="true"
  android:textAppearance="@style/TextAppearance.AppCompat.Title" />
