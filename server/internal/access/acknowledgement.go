package access

// AcknowledgeUrgentItem confirms an urgent update or notice, in an ended session too.
var AcknowledgeUrgentItem = Action{parent}
