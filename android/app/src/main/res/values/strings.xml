<resources>
    <string name="app_name">Overshoulder</string>
    <string name="ongoing_call">Call in progress</string>
    <string name="return_to_call">Tap to return to the call.</string>
</resources>
