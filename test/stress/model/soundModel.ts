/** Predicts which of `metronome`, `mix` and `song` play, as if every action took no time. */
export function createSoundModel() {
  let suspendedTools = new Set();
  let suspensionCause = null;

  const model = {
    playingTools: new Set(),
    layerIds: new Set(),
    /** Whether the mix has played since it was last stopped, which makes Play free. */
    isMixResumable: false,
    sleepTimeout: undefined,
    /** False while the result depends on the order in which native calls completed. */
    isPredictable: true,

    isPlayingOrSuspended: (tool) => model.playingTools.has(tool) || suspendedTools.has(tool),
    hasSuspendedTools: () => suspendedTools.size > 0,

    startTool(tool) {
      suspendedTools.delete(tool);
      model.resumeTools('listening');
      model.cancelSuspension('call');
      model.playingTools.add(tool);
    },

    stopTool(tool) {
      model.playingTools.delete(tool);
      suspendedTools.delete(tool);
      if (tool === 'mix') model.isMixResumable = false;
    },

    suspendTools(cause) {
      model.playingTools.delete('metronome');
      if (model.playingTools.size > 0) suspendedTools = model.playingTools;
      if (model.playingTools.size > 0 || suspensionCause === 'listening') suspensionCause = cause;
      model.playingTools = new Set();
    },

    resumeTools(cause = suspensionCause) {
      if (cause !== suspensionCause) return;
      for (const tool of suspendedTools) model.playingTools.add(tool);
      suspendedTools.clear();
    },

    cancelSuspension(cause = suspensionCause) {
      if (cause === suspensionCause) suspendedTools.clear();
    },

    silenceTools() {
      model.playingTools.clear();
      model.cancelSuspension();
      model.isPredictable = true;
    },
  };
  return model;
}
