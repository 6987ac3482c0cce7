<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#14306B"
        android:startColor="#0F172A" />
</shape>
