<resources>
    <style name="Theme.Sotto" parent="Base.Theme.Sotto">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
