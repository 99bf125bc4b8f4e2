<!-- The inset keeps the glyph within the safe zone of an adaptive icon. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_notification"
    android:inset="27%" />
