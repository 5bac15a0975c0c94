<resources>
    <color name="background">#F7F3E9</color>
    <color name="primary">#2E6F59</color>
</resources>
