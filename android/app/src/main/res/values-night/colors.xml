<resources>
    <color name="background">#111827</color>
    <color name="primary">#7cb4fb</color>
</resources>
