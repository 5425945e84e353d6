<resources>
    <!-- From Android 12, the system draws the launcher icon on this colour at launch. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
