<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <!-- The phone itself, which `adb reverse` can connect to a computer. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">127.0.0.1</domain>
    </domain-config>
</network-security-config>
