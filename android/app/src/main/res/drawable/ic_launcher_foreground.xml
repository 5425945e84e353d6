<!-- The shapes of src/assets/logo.svg. Its 64 units fill the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="#ffffff"
            android:pathData="M18.5,15 h13 a5.5,5.5 0 0 1 0,11 h-13 a5.5,5.5 0 0 1 0,-11 z" />
        <path
            android:fillColor="#6ee7b7"
            android:pathData="M45.5,15 a5.5,5.5 0 0 1 0,11 a5.5,5.5 0 0 1 0,-11 z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M26.5,34.5 a5.5,5.5 0 0 1 11,0 v11 a5.5,5.5 0 0 1 -11,0 z" />
    </group>
</vector>
