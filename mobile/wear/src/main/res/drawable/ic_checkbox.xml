<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:pathData="M8,4H16Q20,4 20,8V16Q20,20 16,20H8Q4,20 4,16V8Q4,4 8,4z" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="2" />
</vector>
