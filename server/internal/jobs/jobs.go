// Package jobs runs the scheduled work. Each job finds what is due from the database and the clock,
// so it is safe to run at any time, and a run after downtime catches up.
package jobs

import (
	"context"
	"log/slog"

	"github.com/robfig/cron/v3"

	"anbu/server/internal/auth"
	"anbu/server/internal/portal"
)

type job struct {
	name     string
	schedule string
	run      func(context.Context) error
}

// Scheduler runs each job on its schedule.
type Scheduler struct {
	cron   *cron.Cron
	jobs   []job
	logger *slog.Logger
}

// NewScheduler returns a Scheduler that runs nothing until Run is called.
func NewScheduler(operations *portal.Portal, authService *auth.Service, logger *slog.Logger) (*Scheduler, error) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := &Scheduler{
		cron:   cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))),
		logger: logger,
		jobs: []job{
			{"remove expired codes and logins", "@hourly", authService.RemoveExpired},
			{"remove unattached uploads", "@hourly", operations.RemoveUnattachedMedia},
			{"remove orphaned files", "@hourly", operations.RemoveOrphanedFiles},
			{"checkpoint the write-ahead log", "@every 1s", operations.Database.Checkpoint},
			{"truncate the write-ahead log", "@hourly", operations.Database.TruncateLog},
			{"send mission alerts", "* * * * *", operations.SendMissionAlerts},
			{"advance lessons", "* * * * *", operations.AdvanceLessons},
		},
	}
	for _, scheduled := range scheduler.jobs {
		if _, err := scheduler.cron.AddFunc(scheduled.schedule, func() { scheduler.runJob(scheduled) }); err != nil {
			return nil, err
		}
	}
	return scheduler, nil
}

// Run runs every job once, then on schedule until ctx is cancelled and the running jobs finish.
func (s *Scheduler) Run(ctx context.Context) {
	s.RunAllNow()
	s.cron.Start()
	<-ctx.Done()
	<-s.cron.Stop().Done()
}

// RunAllNow runs every job once and waits for it.
func (s *Scheduler) RunAllNow() {
	for _, scheduled := range s.jobs {
		s.runJob(scheduled)
	}
}

func (s *Scheduler) runJob(scheduled job) {
	if err := scheduled.run(context.Background()); err != nil {
		s.logger.Error("scheduled job failed", "job", scheduled.name, "error", err)
	}
}
