<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.7"
        android:scaleY="1.7"
        android:translateX="33.6"
        android:translateY="30.2">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M12,0 L0,4 v9.5 C0,20.5 5,25.6 12,28 c7,-2.4 12,-7.5 12,-14.5 V4 z M6.5,7.5 h11 V19 h-3.2 v-8.5 H9.7 V19 H6.5 z" />
    </group>
</vector>
