<resources>
    <color name="background">#0C1714</color>
    <color name="primary">#8BC4AB</color>
</resources>
