<resources>
    <style name="Theme.Lisan" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/lisan_primary</item>
        <item name="android:windowBackground">@color/lisan_background</item>
        <item name="android:windowLightStatusBar">@bool/lisan_is_light_theme</item>
        <!-- AppCompat's default adds padding to a TextInput, and can crash its measurement. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Lisan.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="android:windowLightStatusBar">@bool/lisan_is_light_theme</item>
        <item name="postSplashScreenTheme">@style/Theme.Lisan</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/lisan_background</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/lisan_icon_background</item>
    </style>
</resources>
