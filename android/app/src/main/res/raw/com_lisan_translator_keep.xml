<!-- The resource shrinker cannot see the reference in src/native/notifications.js. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
