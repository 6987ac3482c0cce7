<resources>
    <color name="background">#0B1220</color>
    <color name="primary">#8DB2FF</color>
</resources>
