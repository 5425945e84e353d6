<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible from launch until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
