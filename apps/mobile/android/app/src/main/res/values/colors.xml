<resources>
    <color name="accent">#8852E0</color>
    <color name="bootsplash_background">#F6F6F9</color>
</resources>
