import type { Camera } from '@folio/app/src/services/camera';
import { SwitchRow } from '@folio/app/src/ui/Row';
import type { ReactNode } from 'react';
import { create } from 'zustand';

const useDenial = create(() => ({ isOn: false }));

/** Lets the dev menu take the camera's permission away. */
export function withDenial(camera: Camera): Camera {
  const unlessDenied = (ask: () => Promise<boolean>) => async () => !useDenial.getState().isOn && ask();
  return {
    ...camera,
    isAllowed: unlessDenied(camera.isAllowed),
    askPermission: unlessDenied(camera.askPermission),
  };
}

export function DenyCameraRow(): ReactNode {
  return (
    <SwitchRow
      label="Deny the camera"
      isOn={useDenial().isOn}
      onChange={(isOn) => useDenial.setState({ isOn })}
    />
  );
}
