<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run brand -w app` from brand/brand.json. -->
<resources>
    <string name="app_name" formatted="false">Bulkhead</string>
    <string name="asset_statements" translatable="false">[{\"include\":\"https://bulkhead.example.com/.well-known/assetlinks.json\"}]</string>
    <color name="brand">#CC3E70</color>
</resources>
