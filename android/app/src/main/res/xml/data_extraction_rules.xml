<!-- On Android 12 and later, allowBackup="false" does not disable device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
