<?xml version="1.0" encoding="utf-8"?>
<!-- The splash screen masks this 288 dp drawable to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="#FF9A3E"
            android:pathData="M12,0h24a12,12 0,0 1,12 12v24a12,12 0,0 1,-12 12H12A12,12 0,0 1,0 36V12A12,12 0,0 1,12 0z" />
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
