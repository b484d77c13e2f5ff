<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient android:angle="315" android:startColor="@color/logo_start" android:endColor="@color/logo_end" />
</shape>
