package server

// MinHeapBytes is what a production process allocates and never touches while it serves. The live
// heap is otherwise so small that the collector runs every hundred requests, and a higher GOGC would
// also multiply the memory of sockets and uploads.
const MinHeapBytes = 32 << 20
