<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:fontStyle="normal" app:fontWeight="400" app:font="@font/inter_400regular" />
    <font app:fontStyle="normal" app:fontWeight="600" app:font="@font/inter_600semibold" />
    <font app:fontStyle="normal" app:fontWeight="700" app:font="@font/inter_700bold" />
    <font app:fontStyle="normal" app:fontWeight="800" app:font="@font/inter_800extrabold" />
</font-family>
