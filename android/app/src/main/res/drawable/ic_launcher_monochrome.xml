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
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M13,9h11a15,15 0,0 1,0 30H13a2,2 0,0 1,-2 -2V11a2,2 0,0 1,2 -2zM21.31,20.32L24.35,17.28A4.5,4.5 0,0 1,30.72 23.65L27.68,26.69zM20.32,21.31L17.28,24.35A4.5,4.5 0,0 0,23.65 30.72L26.69,27.68z" />
    </group>
</vector>
