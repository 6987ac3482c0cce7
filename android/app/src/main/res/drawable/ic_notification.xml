<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="3"
        android:translateY="1.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12,0 L0,4 v9.5 C0,20.5 5,25.6 12,28 c7,-2.4 12,-7.5 12,-14.5 V4 z M6.5,7.5 h11 V19 h-3.2 v-8.5 H9.7 V19 H6.5 z" />
    </group>
</vector>
