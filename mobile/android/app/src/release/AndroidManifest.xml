<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Only here, since it overrides the usesCleartextTraffic that debug builds rely on. -->
    <application android:networkSecurityConfig="@xml/network_security" />
</manifest>
