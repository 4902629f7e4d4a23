<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.35"
        android:scaleY="1.35"
        android:translateX="21.6"
        android:translateY="21.6">
        <path
            android:fillColor="#2B2B2B"
            android:pathData="M13,9h11a15,15 0,0 1,0 30H13a2,2 0,0 1,-2 -2V11a2,2 0,0 1,2 -2z" />
        <group
            android:pivotX="24"
            android:pivotY="24"
            android:rotation="45">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M19.5,23.3V19a4.5,4.5 0,0 1,9 0v4.3z" />
            <path
                android:fillColor="#FF9A3E"
                android:pathData="M19.5,24.7V29a4.5,4.5 0,0 0,9 0v-4.3z" />
        </group>
    </group>
</vector>
