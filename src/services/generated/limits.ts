// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const fieldLimits = {
  "AccountDeletionInput": {
    "code": {
      "maxLength": 6
    }
  },
  "AccountInput": {
    "displayName": {
      "maxLength": 50,
      "minLength": 1
    },
    "email": {
      "maxLength": 254,
      "minLength": 3
    }
  },
  "AllowanceContent": {
    "note": {
      "maxLength": 200
    },
    "paid": {
      "maximum": 1000000,
      "minimum": 0
    },
    "spent": {
      "maximum": 1000000,
      "minimum": 0
    }
  },
  "AllowanceEntryInput": {
    "note": {
      "maxLength": 200
    },
    "paid": {
      "maximum": 1000000,
      "minimum": 0
    },
    "spent": {
      "maximum": 1000000,
      "minimum": 0
    },
    "studentId": {
      "maxLength": 64
    }
  },
  "AllowanceWeekInput": {
    "entries": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "AnswerInput": {
    "answer": {
      "maxLength": 3000
    },
    "imageKeys": {
      "maxItems": 10
    },
    "submissionId": {
      "maxLength": 64
    }
  },
  "CallCandidate": {
    "candidate": {
      "maxLength": 1024
    },
    "sdpMLineIndex": {
      "maximum": 255,
      "minimum": 0
    },
    "sdpMid": {
      "maxLength": 64
    }
  },
  "CallDescription": {
    "sdp": {
      "maxLength": 32768,
      "minLength": 1
    }
  },
  "CallJoinInput": {
    "lessonId": {
      "maxLength": 64
    }
  },
  "CallSignal": {
    "peerId": {
      "maxLength": 64
    }
  },
  "CodeRequestInput": {
    "email": {
      "maxLength": 254,
      "minLength": 3
    }
  },
  "CommentContent": {
    "body": {
      "maxLength": 1000,
      "minLength": 1
    }
  },
  "CommentInput": {
    "body": {
      "maxLength": 1000,
      "minLength": 1
    },
    "targetId": {
      "maxLength": 64
    }
  },
  "DeviceTokenInput": {
    "token": {
      "maxLength": 4096,
      "minLength": 1
    }
  },
  "DocumentInput": {
    "fileKey": {
      "maxLength": 64
    },
    "studentId": {
      "maxLength": 64
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "HealthNoteInput": {
    "allergies": {
      "maxLength": 1000
    },
    "medication": {
      "maxLength": 1000
    },
    "revision": {
      "maximum": 1000000,
      "minimum": 0
    }
  },
  "HealthNoteView": {
    "allergies": {
      "maxLength": 1000
    },
    "medication": {
      "maxLength": 1000
    }
  },
  "LessonInput": {
    "durationMin": {
      "maximum": 120,
      "minimum": 10
    },
    "studentId": {
      "maxLength": 64
    },
    "teacherId": {
      "maxLength": 64
    },
    "weekCount": {
      "maximum": 26,
      "minimum": 1
    }
  },
  "LessonTime": {
    "durationMin": {
      "maximum": 120,
      "minimum": 10
    }
  },
  "MarkReadInput": {
    "alertId": {
      "maxLength": 64
    },
    "section": {
      "maxLength": 32
    },
    "studentId": {
      "maxLength": 64
    }
  },
  "MissionContent": {
    "attachmentKeys": {
      "maxItems": 10
    },
    "body": {
      "maxLength": 3000,
      "minLength": 1
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    },
    "weekNo": {
      "maximum": 17,
      "minimum": 1
    }
  },
  "MissionCopyInput": {
    "sessionId": {
      "maxLength": 64
    },
    "sourceSessionId": {
      "maxLength": 64
    }
  },
  "MissionInput": {
    "attachmentKeys": {
      "maxItems": 10
    },
    "body": {
      "maxLength": 3000,
      "minLength": 1
    },
    "sessionId": {
      "maxLength": 64
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    },
    "weekNo": {
      "maximum": 17,
      "minimum": 1
    }
  },
  "NewAccountInput": {
    "displayName": {
      "maxLength": 50,
      "minLength": 1
    },
    "email": {
      "maxLength": 254,
      "minLength": 3
    },
    "studentIds": {
      "maxItems": 500
    }
  },
  "NewStudentInput": {
    "englishName": {
      "maxLength": 50
    },
    "externalId": {
      "maxLength": 40
    },
    "grade": {
      "maxLength": 20
    },
    "name": {
      "maxLength": 50,
      "minLength": 1
    },
    "parentIds": {
      "maxItems": 10
    },
    "sessionId": {
      "maxLength": 64
    },
    "teacherIds": {
      "maxItems": 10
    }
  },
  "NoticeContent": {
    "body": {
      "maxLength": 5000,
      "minLength": 1
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "NoticeInput": {
    "body": {
      "maxLength": 5000,
      "minLength": 1
    },
    "sessionId": {
      "maxLength": 64,
      "minLength": 1
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "OpeningInput": {
    "targetId": {
      "maxLength": 64
    }
  },
  "PhotoAdditionInput": {
    "batchId": {
      "maxLength": 64
    },
    "photos": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "PhotoBatchInput": {
    "photos": {
      "maxItems": 100,
      "minItems": 1
    },
    "sessionId": {
      "maxLength": 64
    }
  },
  "PhotoEditInput": {
    "caption": {
      "maxLength": 200
    },
    "loadedStudentIds": {
      "maxItems": 200
    },
    "studentIds": {
      "maxItems": 40
    }
  },
  "PhotoInput": {
    "caption": {
      "maxLength": 200
    },
    "imageKey": {
      "maxLength": 64
    },
    "studentIds": {
      "maxItems": 40
    }
  },
  "PostInput": {
    "body": {
      "maxLength": 3000,
      "minLength": 1
    },
    "imageKeys": {
      "maxItems": 10
    },
    "recipients": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "PostRecipient": {
    "extraSentence": {
      "maxLength": 300
    },
    "studentId": {
      "maxLength": 64
    }
  },
  "ProfileInput": {
    "avatarKey": {
      "maxLength": 64
    },
    "displayName": {
      "maxLength": 50,
      "minLength": 1
    }
  },
  "QuietHours": {
    "end": {
      "maxLength": 5
    },
    "start": {
      "maxLength": 5
    },
    "timeZone": {
      "maxLength": 64,
      "minLength": 1
    }
  },
  "Ratings": {
    "listening": {
      "maximum": 5,
      "minimum": 1
    },
    "reading": {
      "maximum": 5,
      "minimum": 1
    },
    "speaking": {
      "maximum": 5,
      "minimum": 1
    },
    "writing": {
      "maximum": 5,
      "minimum": 1
    }
  },
  "ReceiptReminderInput": {
    "parentId": {
      "maxLength": 64,
      "minLength": 1
    },
    "targetId": {
      "maxLength": 64
    }
  },
  "ReceiptTarget": {
    "targetId": {
      "maxLength": 64
    }
  },
  "ReviewInput": {
    "feedback": {
      "maxLength": 3000
    },
    "revision": {
      "minimum": 0
    },
    "score": {
      "maximum": 100,
      "minimum": 0
    },
    "submissionId": {
      "maxLength": 64
    }
  },
  "SessionInput": {
    "address": {
      "maxLength": 200
    },
    "campLat": {
      "maximum": 90,
      "minimum": -90
    },
    "campLng": {
      "maximum": 180,
      "minimum": -180
    },
    "emergencyPhone": {
      "maxLength": 30
    },
    "name": {
      "maxLength": 100,
      "minLength": 1
    },
    "timeZone": {
      "maxLength": 64
    },
    "weeklyAllowance": {
      "maximum": 100000,
      "minimum": 0
    }
  },
  "StudentAvatarInput": {
    "avatarKey": {
      "maxLength": 64
    }
  },
  "StudentInput": {
    "englishName": {
      "maxLength": 50
    },
    "externalId": {
      "maxLength": 40
    },
    "grade": {
      "maxLength": 20
    },
    "name": {
      "maxLength": 50,
      "minLength": 1
    }
  },
  "Target": {
    "targetId": {
      "maxLength": 64
    }
  },
  "TeacherAssignmentInput": {
    "studentIds": {
      "maxItems": 500,
      "minItems": 1
    },
    "teacherId": {
      "maxLength": 64
    }
  },
  "ThreadContent": {
    "body": {
      "maxLength": 2000,
      "minLength": 1
    },
    "imageKey": {
      "maxLength": 64
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "ThreadInput": {
    "body": {
      "maxLength": 2000,
      "minLength": 1
    },
    "imageKey": {
      "maxLength": 64
    },
    "studentId": {
      "maxLength": 64
    },
    "title": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "TranslationInput": {
    "translation": {
      "maxLength": 6000
    }
  },
  "UpdateContent": {
    "body": {
      "maxLength": 3000,
      "minLength": 1
    },
    "imageKeys": {
      "maxItems": 10
    }
  },
  "VerifyInput": {
    "code": {
      "maxLength": 6
    },
    "email": {
      "maxLength": 254,
      "minLength": 3
    }
  }
} as const;
export const uploadLimits = {
  "attachLessonRecording": {
    "x-max-bytes": 1073741824
  },
  "uploadMedia": {
    "x-max-bytes": 20971520,
    "x-max-image-bytes": 10485760
  },
  "importRoster": {
    "x-max-bytes": 5242880
  }
} as const;
