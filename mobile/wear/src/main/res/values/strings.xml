<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_phone_app">Open Kadran on your phone</string>
</resources>
