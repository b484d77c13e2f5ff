<!-- Notifee looks this drawable up by name, which resource shrinking cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
