<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- windowBackground is the launch screen. Android 12 and later draw the app icon on it. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- React Native measures by glyph advance. Wrapping by glyph bounds can hide a last word. -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>
</resources>
