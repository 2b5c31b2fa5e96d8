"""Prints whether LibreOffice opens each [file, password] of a JSON list. Its command line takes no password."""

import json
import os
import subprocess
import sys
import time

import uno
from com.sun.star.beans import PropertyValue
from com.sun.star.connection import NoConnectException
from com.sun.star.lang import IllegalArgumentException

profile, attempts = sys.argv[1], json.loads(sys.argv[2])
pipe = f"pipe,name=folio{os.getpid()};urp;"


def connect():
    local = uno.getComponentContext()
    resolver = local.ServiceManager.createInstance("com.sun.star.bridge.UnoUrlResolver")
    for _ in range(240):
        try:
            return resolver.resolve(f"uno:{pipe}StarOffice.ServiceManager").createInstance("com.sun.star.frame.Desktop")
        except NoConnectException:
            time.sleep(0.5)
    sys.exit("LibreOffice did not start.")


def opens(desktop, file, password):
    options = (PropertyValue(Name="Hidden", Value=True), PropertyValue(Name="Password", Value=password))
    try:
        document = desktop.loadComponentFromURL(uno.systemPathToFileUrl(file), "_blank", 0, options)
    except IllegalArgumentException:
        return False
    if document:
        document.close(True)
    return document is not None


office = subprocess.Popen(["soffice", f"-env:UserInstallation=file://{profile}", "--headless", f"--accept={pipe}"])
desktop = connect()
try:
    for file, password in attempts:
        print("opens" if opens(desktop, file, password) else "refused")
finally:
    desktop.terminate()
    office.wait()
