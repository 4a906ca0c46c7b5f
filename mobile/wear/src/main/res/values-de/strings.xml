<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_phone_app">Öffne Kadran auf deinem Handy</string>
</resources>
