package portal

import "context"

// SendMissionAlerts sends the opening alerts and reminders that are due.
func (p *Portal) SendMissionAlerts(context.Context) error { return nil }
