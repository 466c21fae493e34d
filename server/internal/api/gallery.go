package api

func (r *router) registerGalleryRoutes() {
	handle(r, newOperation("listPhotos", "GET /photos"), r.portal.ListPhotos)
	handle(r, newOperation("addPhotos", "POST /photos"), r.portal.AddPhotos)
	handle(r, newOperation("editPhoto", "PATCH /photos/{id}"), withIDAndBody(r.portal.EditPhoto))
	handleCommand(r, newOperation("removePhoto", "DELETE /photos/{id}"), commandWithID(r.portal.RemovePhoto))

	handle(r, newOperation("createPhotoBatch", "POST /photo-batches"), r.portal.CreatePhotoBatch)
	handle(r, newOperation("getPhotoBatch", "GET /photo-batches/{id}"), withID(r.portal.GetPhotoBatch))
	handleCommand(r, newOperation("removePhotoBatch", "DELETE /photo-batches/{id}"), commandWithID(r.portal.RemovePhotoBatch))

	handle(r, newOperation("listStudentsWithoutPhotos", "GET /students-without-photos"), r.portal.ListStudentsWithoutPhotos)
}
