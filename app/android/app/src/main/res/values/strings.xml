<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="connection_channel">Background connection</string>
    <string name="connection_notice">Ready for messages and calls</string>
    <string name="managed_workspace_code">Workspace code</string>
    <string name="managed_workspace_code_description">Filled in on the first screen.</string>
    <string name="managed_lookup_address">Lookup address</string>
    <string name="managed_lookup_address_description">The HTTPS address of the server that knows the workspace code.</string>
</resources>
