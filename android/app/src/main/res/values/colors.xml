<resources>
    <color name="background">#f9fafb</color>
    <color name="primary">#1f5ae0</color>
    <color name="logo_background">#1f5ae0</color>
</resources>
