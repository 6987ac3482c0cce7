<resources>
    <color name="background">#F1F5F9</color>
    <color name="primary">#1D4ED8</color>
</resources>
