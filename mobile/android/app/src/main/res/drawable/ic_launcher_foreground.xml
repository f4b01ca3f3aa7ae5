<!-- Written by assets/draw-icons.mjs -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFCC00" android:fillType="evenOdd" android:pathData="M33,36 H75 A5,5 0 0 1 80,41 V49 A5,5 0 0 0 80,59 V67 A5,5 0 0 1 75,72 H33 A5,5 0 0 1 28,67 V59 A5,5 0 0 0 28,49 V41 A5,5 0 0 1 33,36 Z M41,57 a3,3 0 0 1 6,0 V62 a3,3 0 0 1 -6,0 Z M51,52 a3,3 0 0 1 6,0 V62 a3,3 0 0 1 -6,0 Z M61,46 a3,3 0 0 1 6,0 V62 a3,3 0 0 1 -6,0 Z" />
    </group>
</vector>
