<?xml version="1.0" encoding="utf-8"?>
<restrictions xmlns:android="http://schemas.android.com/apk/res/android">
    <restriction
        android:description="@string/managed_workspace_code_description"
        android:key="workspaceCode"
        android:restrictionType="string"
        android:title="@string/managed_workspace_code" />
    <restriction
        android:description="@string/managed_lookup_address_description"
        android:key="lookupAddress"
        android:restrictionType="string"
        android:title="@string/managed_lookup_address" />
</restrictions>
