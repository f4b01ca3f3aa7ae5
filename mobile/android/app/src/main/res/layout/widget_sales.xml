<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="14dp">

    <TextView
        android:id="@+id/event_name"
        style="@style/WidgetLine"
        android:textSize="14sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetLine"
        android:textColor="@color/text_muted"
        android:textSize="12sp" />

    <TextView
        android:id="@+id/revenue"
        style="@style/WidgetFigure"
        android:layout_weight="3"
        android:autoSizeMaxTextSize="36sp"
        android:textColor="@color/accent" />

    <TextView
        android:id="@+id/sold"
        style="@style/WidgetFigure"
        android:layout_weight="2"
        android:autoSizeMaxTextSize="18sp" />

    <TextView
        android:id="@+id/updated"
        style="@style/WidgetLine"
        android:textColor="@color/text_muted"
        android:textSize="12sp" />
</LinearLayout>
