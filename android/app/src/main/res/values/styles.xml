<resources>
    <style name="Base.Theme.Sotto" parent="Theme.AppCompat.NoActionBar">
        <item name="android:colorBackground">@color/background</item>
        <item name="android:colorBackgroundFloating">@color/surface_elevated</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorBackgroundFloating">@color/surface_elevated</item>
        <item name="colorPrimary">@color/background</item>
    </style>

    <style name="Theme.Sotto" parent="Base.Theme.Sotto" />
</resources>
