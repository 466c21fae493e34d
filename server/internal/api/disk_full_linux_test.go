package api_test

import (
	"net/http"
	"os"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "anbu/server/internal/servertest"
)

const mountNamespaceVariable = "ANBU_TEST_IN_MOUNT_NAMESPACE"

// runInMountNamespace runs the calling test again in a child process, where it calls body. The
// child may mount file systems that no other process sees.
func runInMountNamespace(t *testing.T, body func()) {
	t.Helper()
	if os.Getenv(mountNamespaceVariable) != "" {
		body()
		return
	}
	t.Parallel()
	if err := exec.Command("unshare", "-rm", "mount", "-t", "tmpfs", "tmpfs", t.TempDir()).Run(); err != nil {
		t.Skipf("this host allows no mounts in a user namespace: %v", err)
	}
	child := exec.Command("unshare", "-rm", os.Args[0], "-test.v", "-test.run=^"+t.Name()+"$")
	child.Env = append(os.Environ(), mountNamespaceVariable+"=1")
	output, err := child.CombinedOutput()
	require.NoError(t, err, "%s", output)
	require.Contains(t, string(output), "--- PASS: "+t.Name())
}

func mountSmallDisk(t *testing.T, directory string) {
	t.Helper()
	require.NoError(t, syscall.Mount("tmpfs", directory, "tmpfs", 0, "size=64k"))
	t.Cleanup(func() { assert.NoError(t, syscall.Unmount(directory, syscall.MNT_DETACH)) })
}

func TestFullMediaDiskLeavesNoRowOrPartialFile(t *testing.T) {
	runInMountNamespace(t, func() {
		camp := StartCamp(t)
		mountSmallDisk(t, camp.Portal.Files.GetPath(""))

		camp.Parent.Upload("/media", "ticket.pdf", padToLength([]byte("%PDF-1.7\n"), 1<<20)).
			RequireProblem(http.StatusInsufficientStorage, "storage_full")

		assert.Zero(t, camp.CountRows("media"))
		assert.Empty(t, listMediaFileNames(t, camp.Server))
	})
}

func TestFullTemporaryDiskIsReportedAsStorageFull(t *testing.T) {
	runInMountNamespace(t, func() {
		camp := StartCamp(t)
		temporaryDirectory := t.TempDir()
		mountSmallDisk(t, temporaryDirectory)
		t.Setenv("TMPDIR", temporaryDirectory)

		// fasthttp spools a file of more than 16 MB.
		camp.Parent.Upload("/media", "ticket.pdf", padToLength([]byte("%PDF-1.7\n"), 16<<20+1)).
			RequireProblem(http.StatusInsufficientStorage, "storage_full")
	})
}
