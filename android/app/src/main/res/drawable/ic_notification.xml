<!-- The paths come from docs/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path
        android:fillAlpha="0.3"
        android:fillColor="#FFFFFF"
        android:pathData="M14,3.5H24A11,11 0 0 1 35,14.5V22.34A13.2,13.2 0 0 0 22.8,35.5H12.5L5.44,41.15A1.5,1.5 0 0 1 3,39.98V14.5A11,11 0 0 1 14,3.5Z" />
    <path
        android:pathData="M11,25L17,10.5L23,25M13,21H21"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M36,24.5H47.5L54.56,18.85A1.5,1.5 0 0 1 57,20.02V45.5A11,11 0 0 1 46,56.5H36A11,11 0 0 1 25,45.5V35.5A11,11 0 0 1 36,24.5Z M47.5,32.4A8.2,8.2 0 1 0 47.5,43.8A1.6,1.6 0 0 0 45.2,41.57A5,5 0 1 1 45.2,34.63A1.6,1.6 0 0 0 47.5,32.4Z M43.15,49.73L41.85,52.33A1.4,1.4 0 0 1 39.35,51.07L40.65,48.47A1.4,1.4 0 0 1 43.15,49.73Z" />
</vector>
