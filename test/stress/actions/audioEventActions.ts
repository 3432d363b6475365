function predictRemotePlay({ app, model: { sound } }) {
  if (sound.hasSuspendedTools()) sound.resumeTools();
  else if (app.player.getState().currentSongId !== null) sound.startTool('song');
}

export function beginCall({ app, model }) {
  model.sound.suspendTools('call');
  app.audioPlatform.raiseEvent({ type: 'interruptionBegan' });
}

export function endCall({ app, model, random }) {
  const shouldResume = random.drawBoolean(0.8);
  if (shouldResume) model.sound.resumeTools('call');
  else model.sound.cancelSuspension('call');
  app.audioPlatform.raiseEvent({ type: 'interruptionEnded', shouldResume });
}

export function unplugHeadphones({ app, model }) {
  model.sound.silenceTools();
  app.audioPlatform.raiseEvent({ type: 'headphonesDisconnected' });
}

export function pressRemotePause({ app, model }) {
  model.sound.suspendTools('remotePause');
  app.audioPlatform.raiseEvent({ type: 'remotePause' });
}

export function pressRemotePlay(world) {
  predictRemotePlay(world);
  world.app.audioPlatform.raiseEvent({ type: 'remotePlay' });
}

export function pressRemoteToggle(world) {
  if (world.model.sound.playingTools.size > 0) world.model.sound.suspendTools('remotePause');
  else predictRemotePlay(world);
  world.app.audioPlatform.raiseEvent({ type: 'remoteToggle' });
}
