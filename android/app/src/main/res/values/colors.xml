<!-- Each value equals its token in src/theme/colors.ts. -->
<resources>
    <color name="accent">#B3A8FF</color>
    <color name="background">#080912</color>
    <color name="surface_elevated">#1C1E2D</color>
</resources>
