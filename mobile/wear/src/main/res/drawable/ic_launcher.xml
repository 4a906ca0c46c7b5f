<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="360"
    android:viewportHeight="360">
    <path android:fillColor="#5B51F0" android:pathData="M180,0a180,180 0 1,1 0,360a180,180 0 1,1 0,-360z" />
    <path android:pathData="M233.7,95.7A100,100 0 0,1 268.7,226.2" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="50" />
    <path android:pathData="M210.1,275.4A100,100 0 0,1 133.8,268.7" android:strokeColor="#F5C474" android:strokeLineCap="round" android:strokeWidth="50" />
    <path android:pathData="M84.6,210.1A100,100 0 0,1 126.3,95.7" android:strokeColor="#C9C4FF" android:strokeLineCap="round" android:strokeWidth="50" />
    <path android:pathData="M180,180V62" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="16" />
    <path android:fillColor="#FFFFFF" android:pathData="M180,156a24,24 0 1,1 0,48a24,24 0 1,1 0,-48z" />
</vector>
