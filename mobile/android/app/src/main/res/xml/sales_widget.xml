<!-- Android's own widget timer cannot go under 30 minutes, so RefreshWorker keeps the time. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/widget_empty"
    android:minWidth="180dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/widget_empty"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="3"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
